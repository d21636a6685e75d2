in: EG
source: { name: Egypt e-Visa portal, url: "https://visa2egypt.gov.eg", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 30
    note: Buy the visa at a bank counter before passport control, with US dollars, or apply online.
    passports: eu AU BR CA CH CN GB JP KR MX NO NZ SG US
  - entry: visa
    note: You may qualify for a visa on arrival if you have used a valid US, UK or Schengen visa.
    passports: IN
