in: ET
source: { name: Ethiopian e-Visa, url: "https://www.evisa.gov.et", asOf: 2026-02 }
rules:
  - entry: e-visa
    note: The e-visa is for arrival at Addis Ababa airport.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
