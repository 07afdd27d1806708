export interface MailMessage {
  /** null leaves the address to the user. */
  recipient: string | null;
  subject: string;
  /** Plain text. */
  body: string;
}

export interface MailService {
  /** Opens the device's composer. Neither platform reports whether the mail is then sent. */
  openComposer(message: MailMessage): Promise<'opened' | 'noAccount'>;
}
