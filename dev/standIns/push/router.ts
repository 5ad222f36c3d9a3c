import { Router } from "express";

export function createPushRouter(): Router {
  return Router();
}
