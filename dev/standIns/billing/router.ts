import { Router, urlencoded } from "express";
import { idSchema } from "@/domain/records/fields";
import { initializeAdmin } from "../../seed/admin";
import { setStoreState } from "./store";

const MANAGEMENT_FORM = `<form method="post">
<p><button name="action" value="lapse">Let Pro lapse</button> Restore purchase brings it back.</p>
<p><button name="action" value="cancel">Cancel subscription</button> Leaves nothing to restore.</p></form>`;

function renderPage(body: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>Treatpouch test store</title><link rel="icon" href="data:,">
<style>body{font-family:sans-serif;max-width:40rem;margin:auto;padding:1rem}button{display:block;padding:.75rem}</style>
<h1>Test store</h1>${body}</html>`;
}

/** The page that "Manage or cancel" opens. Unlike a real store, it ends Pro at once. */
export function createBillingRouter(): Router {
  return Router()
    .get("/:userId", (_, response) => response.send(renderPage(MANAGEMENT_FORM)))
    .post("/:userId", urlencoded(), async (request, response) => {
      initializeAdmin();
      const isRestorable = request.body.action === "lapse";
      await setStoreState(idSchema.parse(request.params.userId), { planTier: "free", isRestorable });
      response.send(renderPage("<p>Pro has ended. You can close this page.</p>"));
    });
}
