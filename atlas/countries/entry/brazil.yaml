in: BR
source: { name: Ministry of Foreign Affairs of Brazil, url: "https://www.gov.br/mre", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    passports: eu AR CH CL CO GB JP KR MX NO NZ ZA
  - entry: e-visa
    days: 90
    note: Apply online at least two weeks ahead, and print the visa.
    passports: AU CA US
  - entry: visa
    note: Waivers have been changing, so ask a Brazilian consulate before you apply.
    passports: CN IN
  - entry: visa-free
    days: 30
    passports: SG
