import type { Language } from '@halbeej/core/values/language';
import { SECOND } from '@halbeej/core/values/time';
import type { SmsMessage, SmsSender } from './sender';
import { smsText } from './text';

export interface Gateway {
  /** A URL with placeholders, such as `…/sendsms?to={phone}&text={text}&coding={unicode:2|0}`. */
  urlTemplate: string;
  /** Registered template ids are text: their 19 digits overflow a number. */
  templateIds: Record<SmsMessage['template'], Record<Language, string | undefined>>;
  /** For gateways that answer 200 to everything: text that only a successful reply holds. */
  acceptedText?: string;
}

const placeholder = /\{([^{}]*)\}/g;
const byScript = /^unicode:([^|]*)\|([^|]*)$/;

const fillers: Record<string, (message: SmsMessage, gateway: Gateway) => string> = {
  phone: ({ to }) => to,
  phone12: ({ to }) => to.slice(-12),
  phone10: ({ to }) => to.slice(-10),
  text: smsText,
  textHex: (message) => Buffer.from(smsText(message), 'utf16le').swap16().toString('hex'),
  templateId: ({ template, language }, { templateIds }) => templateIds[template][language] ?? '',
};

/** What is wrong with a URL template, if anything. It never quotes the URL, which holds a key. */
export function templateFault(urlTemplate: string): string | undefined {
  const url = URL.parse(urlTemplate);
  if (!url || !/^https?:$/.test(url.protocol)) return 'must be an http or https URL';
  if (url.username || url.password) return 'must carry its login in the query, not before the host';
  if (url.hash) return 'must write # as %23';
  const names = [...urlTemplate.matchAll(placeholder)].map(([, name = '']) => name);
  const unknown = names.find((name) => !Object.hasOwn(fillers, name) && !byScript.test(name));
  if (unknown !== undefined) return `has an unknown placeholder, {${unknown}}`;
  const lacking = ['phone', 'text'].find((part) => !names.some((name) => name.startsWith(part)));
  return lacking && `needs a {${lacking}} placeholder`;
}

function urlFor(message: SmsMessage, gateway: Gateway): string {
  return gateway.urlTemplate.replace(placeholder, (_, name: string) => {
    const [, forHindi = '', forEnglish = ''] = byScript.exec(name) ?? [];
    const chosen = message.language === 'hi' ? forHindi : forEnglish;
    return encodeURIComponent(fillers[name]?.(message, gateway) ?? chosen);
  });
}

// These are about the shop's account, not the farmer's number.
const accountFaults = [401, 402, 403, 404, 429];

export function gatewaySender(gateway: Gateway): SmsSender {
  return {
    async send(message) {
      const reply = await fetch(urlFor(message, gateway), {
        redirect: 'error',
        signal: AbortSignal.timeout(10 * SECOND),
      });
      const answer = await reply.text();
      if (reply.status >= 500 || accountFaults.includes(reply.status)) {
        throw new Error(`The SMS gateway answered ${reply.status}`);
      }
      return reply.ok && answer.includes(gateway.acceptedText ?? '') ? 'accepted' : 'refused';
    },
  };
}
