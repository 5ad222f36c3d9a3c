import { Router } from "express";

export function createGoogleRouter(): Router {
  return Router();
}
