export const UNLOCK_HELP = {
  freeVersion: {
    title: 'The free version',
    body: 'Every feature is free to try. Shows and karaoke stop after 60 seconds of sound, and then a new minute begins. Videos run up to 45 seconds, at 720p, with a watermark.',
  },
  buy: {
    title: 'Buy',
    body: 'Opens an order, and gives you a reference to quote with your payment. It charges nothing: the app takes no card. The full version unlocks once your payment has been confirmed.',
  },
  email: {
    title: 'Email for a receipt',
    body: 'You can leave this empty. If you give an address, the receipt with your purchase ID is sent there, and can be sent again if you lose it. You can change the address until your payment is confirmed.',
  },
  reference: {
    title: 'Payment reference',
    body: "Quote this when you pay, so that your payment can be matched to your order. It can't unlock anything by itself.",
  },
  checkPayment: {
    title: 'Check payment',
    body: 'Asks whether your payment has been confirmed. The app also asks by itself, so you need not wait here.',
  },
  leave: {
    title: 'Leave this order',
    body: 'You owe nothing, and the app stops asking about the order. If you change your mind, or have paid already, Buy finds the same order again.',
  },
  purchaseId: {
    title: 'Purchase ID',
    body: 'There is no account, so this ID is your proof of purchase. Reinstalling the app erases it, so keep a copy somewhere else.',
  },
  restore: {
    title: 'Restore purchase',
    body: 'Unlocks the full version again after a reinstall or on a new phone. Type your purchase ID, or paste any text that holds it. If you had a receipt, I lost my ID mails it again.',
  },
};
