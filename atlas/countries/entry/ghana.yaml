in: GH
source: { name: Ghana Immigration Service, url: "https://gis.gov.gh", asOf: 2026-02 }
rules:
  - entry: visa
    note: Apply at an embassy well ahead, with an invitation or a confirmed booking.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ US
  - entry: visa-free
    passports: SG ZA
