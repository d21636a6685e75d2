in: KH
source: { name: Cambodia e-Visa, url: "https://www.evisa.gov.kh", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 30
    note: Bring US dollars for the fee, or apply online. Fill in the e-Arrival form in the week before you land.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ US ZA
  - entry: visa-free
    days: 30
    passports: MY SG
