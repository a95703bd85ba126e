import { z } from 'zod';

const ADDRESS = /^(?:(https?):\/\/)?([a-z\d.-]+)(:\d{1,5})?(?:[/?#].*)?$/;
const OWN_NETWORK = /^(localhost|(127|10)(\.\d+){3}|192\.168(\.\d+){2}|172\.(1[6-9]|2\d|3[01])(\.\d+){2})$/;

/** A portal's origin, from its name or from any link to it. Plain http is only for a demo on one's own network. */
export const typedAddress = z.string().transform((text, context) => {
  const [, scheme = 'https', host, port = ''] = ADDRESS.exec(text.trim().toLowerCase()) ?? [];
  if (!host) context.addIssue('Enter an address such as portal.example.co.uk.');
  else if (scheme === 'http' && !OWN_NETWORK.test(host))
    context.addIssue('The address must start with https.');
  return `${scheme}://${host}${port}`;
});
