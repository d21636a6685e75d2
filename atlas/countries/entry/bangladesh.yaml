in: BD
source: { name: Bangladesh Online Visa, url: "https://www.visa.gov.bd", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 30
    note: This is at the officer's discretion. Bring US dollars, a hotel booking and a ticket out.
    passports: eu AU CA CH CN GB JP KR NO NZ SG US
  - entry: visa
    passports: IN
  - entry: visa
    passports: BR
