export interface Printer {
  /** Opens the system print dialog. Android does not report whether the user cancelled it. */
  printHtml(html: string, jobName: string): Promise<void>;
}
