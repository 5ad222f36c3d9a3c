export type Printer = {
  /** Opens the system's print dialog for an HTML document. Canceling the dialog is not an error. */
  printDocument: (html: string) => Promise<void>;
  /** Null in a browser, whose print dialog saves PDFs itself. `title` becomes the file name. */
  sharePdf: ((html: string, title: string) => Promise<void>) | null;
};
