/** Names of standards and versions that are spelled like a ticket key. */
const NOT_TICKETS = new Set(
  `AES ANSI AGPL APACHE ARM BASE BCP BSD CC COVID CP CRC CVE CWE DIN ECMA ES FIPS GHSA GMT GPL GPT HTTP HTTPS IEC IEEE
   IPV ISO JDK JEP JSR KOI8 LATIN LGPL MD MPEG NIST PEP PKCS RFC RSA RUSTSEC SHA SHA2 SHA3 SSL TLS UCS UTC UTF
   WCAG WGS WINDOWS X64 X86`.split(/\s+/),
);

/** A further number after a dash or a dot makes it a date or a version, as in `RELEASE-2026-01` or `SDK-4.2`. */
const TICKET_KEY = /\b([A-Z][A-Z\d]{1,9})-\d+(?![A-Za-z\d]|[-.]\d)/g;

export function findTicketKey(subject: string): string | null {
  for (const [key, prefix = ''] of subject.matchAll(TICKET_KEY)) {
    if (!NOT_TICKETS.has(prefix)) return key;
  }
  return null;
}

export function ticketPrefix(key: string): string {
  return key.slice(0, key.indexOf('-'));
}
