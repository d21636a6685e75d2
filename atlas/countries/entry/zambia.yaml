in: ZM
source: { name: Zambia Department of Immigration, url: "https://www.zambiaimmigration.gov.zm", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Check how many days your stamp gives you.
    passports: eu AU CA CN GB JP KR NO NZ SG US ZA
  - entry: on-arrival
    passports: BR MX
  - entry: e-visa
    note: Apply on the official site before you travel.
    passports: IN
