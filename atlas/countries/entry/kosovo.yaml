in: XK
source: { name: Ministry of Foreign Affairs of Kosovo, url: "https://mfa-ks.net", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US
  - entry: visa
    note: A valid multiple-entry Schengen visa allows up to 15 days instead.
    passports: CN IN
