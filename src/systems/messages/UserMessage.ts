/** Text for the user: what happened, and what to do next. */
export interface UserMessage {
  title: string;
  detail: string;
}
