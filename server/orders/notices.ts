import type { OrderStatus } from '@halbeej/core/orders/status';
import { formatRupees } from '@halbeej/core/values/money';
import type { Notice } from '../notifications/notify';
import type { OrderRow } from './tables';

/** What a buyer is told of: each status that an order moves to, and two things besides. */
type OrderNews = Exclude<OrderStatus, 'pending_payment'> | 'not_delivered' | 'new_code';

type Subject = Pick<OrderRow, 'id' | 'number' | 'totalPaise' | 'paymentMethod'>;

// A notice shows on a locked screen, so none of them holds the delivery code.
function wording(order: Subject, news: OrderNews): Omit<Notice, 'about'> {
  const { number } = order;
  const total = formatRupees(order.totalPaise);
  const money =
    order.paymentMethod === 'cod'
      ? { en: `Pay ${total} on delivery.`, hi: `डिलीवरी पर ${total} देने हैं।` }
      : { en: `${total} is paid.`, hi: `${total} का पेमेंट हो चुका है।` };
  const code = {
    en: 'Give your delivery code only when you have the goods.',
    hi: 'सामान मिलने पर ही अपना डिलीवरी कोड दें।',
  };
  switch (news) {
    case 'placed':
      return {
        title: { en: `Order ${number} is placed`, hi: `ऑर्डर ${number} हो गया` },
        body: money,
      };
    case 'confirmed':
      return {
        title: { en: `Order ${number} is confirmed`, hi: `ऑर्डर ${number} पक्का हो गया` },
        body: { en: 'We are packing it.', hi: 'हम आपका सामान पैक कर रहे हैं।' },
      };
    case 'shipped':
      return {
        title: { en: `Order ${number} is shipped`, hi: `ऑर्डर ${number} भेज दिया गया` },
        body: { en: 'It has left the shop.', hi: 'सामान दुकान से निकल चुका है।' },
      };
    case 'out_for_delivery':
      return {
        title: {
          en: `Order ${number} is out for delivery`,
          hi: `ऑर्डर ${number} डिलीवरी के लिए निकला`,
        },
        body: { en: `${money.en} ${code.en}`, hi: `${money.hi} ${code.hi}` },
      };
    case 'new_code':
      return {
        title: {
          en: `Order ${number} has a new delivery code`,
          hi: `ऑर्डर ${number} का नया डिलीवरी कोड आया है`,
        },
        body: code,
      };
    case 'not_delivered':
      return {
        title: {
          en: `We could not deliver order ${number}`,
          hi: `ऑर्डर ${number} की डिलीवरी नहीं हो सकी`,
        },
        body: { en: 'Open the order to see why.', hi: 'वजह जानने के लिए ऑर्डर खोलें।' },
      };
    case 'delivered':
      return {
        title: { en: `Order ${number} is delivered`, hi: `ऑर्डर ${number} पहुँच गया` },
        body: {
          en: 'Tell other farmers how you found it.',
          hi: 'सामान कैसा लगा, दूसरे किसानों को बताएँ।',
        },
      };
    case 'cancelled':
      return {
        title: { en: `Order ${number} is cancelled`, hi: `ऑर्डर ${number} रद्द हो गया` },
        body:
          order.paymentMethod === 'cod'
            ? { en: 'You have nothing to pay.', hi: 'आपको कुछ नहीं देना है।' }
            : { en: 'You will get your money back.', hi: 'आपका पैसा लौटा दिया जाएगा।' },
      };
    case 'payment_failed':
      return {
        title: { en: `Payment for order ${number} failed`, hi: `ऑर्डर ${number} का पेमेंट नहीं हुआ` },
        body: {
          en: 'If money left your account, it will come back.',
          hi: 'अगर खाते से पैसा कटा है, तो वापस आ जाएगा।',
        },
      };
  }
}

export function orderNotice(order: Subject, news: OrderNews): Notice {
  return { about: { kind: 'order', id: order.id }, ...wording(order, news) };
}
