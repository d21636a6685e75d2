in: BT
source: { name: Department of Immigration of Bhutan, url: "https://www.immi.gov.bt", asOf: 2026-02 }
rules:
  - entry: e-visa
    note: You pay the nightly Sustainable Development Fee when you apply.
    passports: eu AU BR CA CH CN GB JP KR MX NO NZ SG US ZA
  - entry: visa-free
    note: You need an entry permit instead, and pay a reduced nightly Sustainable Development Fee.
    passports: IN
