// React Native's URL does not parse the host and path of a custom scheme.
const MAGIC_LINK_PATTERN =
  /^gatecue:\/\/auth\/verify\/?\?(?:[^#]*&)?token=([\w-]+)/;

export function parseMagicLinkToken(url: string): string | null {
  return MAGIC_LINK_PATTERN.exec(url)?.[1] ?? null;
}
