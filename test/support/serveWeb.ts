// Usage: tsx test/support/serveWeb.ts <directory> <port>
import { createServer } from "node:http";
import sirv from "sirv";
import { LOOPBACK_HOST } from "../../dev/ports";

const [directory, port] = process.argv.slice(2);

createServer(sirv(directory, { single: true, etag: true, dotfiles: true })).listen(
  Number(port),
  LOOPBACK_HOST,
);
