export const UNLOCK_HELP = {
  freeVersion: {
    title: 'The free version',
    body: 'Every feature is free to try. Shows and karaoke stop after 60 seconds of sound, and then a new minute begins. Videos run up to 45 seconds, at 720p, with a watermark.',
  },
  buy: {
    title: 'Buy',
    body: 'Opens an order, then shows the price and how to pay. The app itself takes no card. The full version unlocks once your payment has been confirmed.',
  },
  email: {
    title: 'Email for a receipt',
    body: 'You can leave this empty. If you give an address, the receipt with your purchase ID is sent there, and nothing else is.',
  },
  reference: {
    title: 'Payment reference',
    body: "Quote this when you pay, so that your payment can be matched to your order. It can't unlock anything by itself.",
  },
  checkPayment: {
    title: 'Check payment',
    body: 'Asks whether your payment has been confirmed. The app also asks each time you open Unlock.',
  },
  purchaseId: {
    title: 'Purchase ID',
    body: 'There is no account, so this ID is your proof of purchase. Reinstalling the app erases it, so keep a copy somewhere else.',
  },
  restore: {
    title: 'Restore purchase',
    body: "Unlocks the full version again after a reinstall or on a new phone. Enter the purchase ID that you kept, or the one in your receipt. Letter case, spaces and dashes don't matter.",
  },
};
