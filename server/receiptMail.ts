import { createTransport } from 'nodemailer';

export interface Receipt {
  email: string;
  reference: string;
  price: string | null;
  purchaseId: string;
}

export type SendReceipt = (receipt: Receipt) => Promise<void>;

/** A shutdown waits for the mail under way, so a silent mail server must not hold it for long. */
const SMTP_TIMEOUT_MS = 10_000;

export function createReceiptMailer(url: string, from?: string): SendReceipt {
  const transport = createTransport({
    url,
    // Otherwise the password goes in the clear to any server that doesn't offer STARTTLS.
    ...(new URL(url).password && { requireTLS: true, ignoreTLS: false, opportunisticTLS: false }),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return async ({ email, reference, price, purchaseId }) => {
    const paragraphs = [
      'Thank you for buying the full version of Singing Pumpkin Video.',
      `Your purchase ID:\n${purchaseId}`,
      'Keep this message. After a reinstall, or on a new phone, open Settings, choose Restore purchase and enter the ID.',
      `Payment reference: ${reference}`,
    ];
    if (price) paragraphs.push(`Price: ${price}`);

    await transport.sendMail({
      from,
      to: email,
      subject: 'Your Singing Pumpkin Video receipt',
      text: paragraphs.join('\n\n'),
    });
  };
}
