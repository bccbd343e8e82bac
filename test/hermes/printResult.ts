/** A global of hermes-engine-cli. */
declare const print: (text: string) => void;

/** Ends a script on Hermes by printing its outcome for `runOnHermes`. */
export function printResult(pendingResult: Promise<unknown>): void {
  pendingResult.then(
    (result) => print(JSON.stringify({ result })),
    (error: Error) => print(JSON.stringify({ error: error.stack }))
  );
}
