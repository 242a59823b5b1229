export const flyers = {
  title: 'Flyers',
  subtitle: 'Free for your waiting room',
  preview: 'Flyer for {{practiceName}} with your QR code',
  savePdf: 'Save PDF',
  pdfFailed: 'The PDF couldn’t be created. Please try again.',
  order: 'Order printed',
  quantity: '{{quantity}} flyers',
  status: {
    requested: 'Ordered',
    shipped: 'Shipped',
    cancelled: 'Cancelled',
  },
  history: {
    title: 'Orders',
    emptyTitle: 'No orders yet',
    emptyMessage: 'Order 50, 100 or 200 flyers. We print and ship them for free.',
  },
  details: {
    explanation: {
      requested:
        'We are preparing your flyers. You can order again once they are shipped, or cancel until then.',
      shipped: 'We have sent your flyers by post.',
      cancelled: 'You cancelled this order.',
    },
    orderedOn: 'Ordered on',
    shippedOn: 'Shipped on',
    address: 'Address',
    cancel: 'Cancel order',
    cancelled: 'Order cancelled',
    alreadyShipped: 'Your flyers have already been shipped, so the order can’t be cancelled.',
  },
  form: {
    title: 'Order flyers',
    description: 'A5 flyers with your name and QR code',
    quantity: 'Quantity',
    street: 'Street and number',
    postcode: 'Postcode',
    city: 'City',
    deliveryHint: 'We ship within Germany, addressed to your practice.',
    submit: 'Order for free',
    alreadyOrdered:
      'Your first attempt did arrive, without your changes. Cancel it to order with the new details.',
    ordered: 'Your flyers are ordered',
  },
};
