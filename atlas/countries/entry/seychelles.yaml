in: SC
source: { name: Seychelles Electronic Border System, url: "https://seychelles.govtas.com", asOf: 2026-02 }
rules:
  - entry: eta
    days: 90
    note: Apply online with a confirmed place to stay and a ticket out.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
