import express from 'express';

/** Middleware through which the end-to-end tests serve the app's browser preview. */
export function serveDirectory(directory: string) {
  return express.static(directory);
}
