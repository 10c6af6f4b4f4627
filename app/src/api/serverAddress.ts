import { z } from 'zod';

const ADDRESS_ERROR = 'Enter the address of your server, such as https://chores.example.com.';

/** An IP address, a bare or `.local` name, or one with a port seldom has a certificate. */
const AT_HOME = /^([\d.]+|[^./]+|[^/]+\.local|[^/]+:\d+)(\/|$)/i;

const withScheme = (text: string) =>
  text.includes('://') ? text : `${AT_HOME.test(text) ? 'http' : 'https'}://${text}`;

/** Also takes the address of either web app, since that is the one people have at hand. */
export const serverAddress = z
  .string(ADDRESS_ERROR)
  .trim()
  .overwrite(withScheme)
  .overwrite((text) => text.replace(/^\w+/, (scheme) => scheme.toLowerCase()))
  .regex(/^https?:\/\/(\[[\da-fA-F:]+\]|[^\s/?#@:]+)(:\d{1,5})?(\/[^\s?#]*)?$/, ADDRESS_ERROR)
  .overwrite((text) => text.replace(/([^/])(\/(app|child))?\/*$/, '$1'));

/** On a phone, such an address means the phone itself. */
export const isLoopback = (url: string): boolean =>
  /^https?:\/\/(([^/:]+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])(:|$)/i.test(url);
