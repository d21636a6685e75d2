in: IN
source: { name: Indian Visa Online, url: "https://indianvisaonline.gov.in", asOf: 2026-02 }
rules:
  - entry: e-visa
    note: Apply at least four days ahead on the official site, since lookalike sites overcharge. Print the approval.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US ZA
  - entry: visa
    note: Apply at an embassy or consulate before you travel.
    passports: CN
  - entry: visa-free
    passports: BT NP
