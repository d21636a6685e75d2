in: CM
source: { name: Cameroon e-Visa, url: "https://www.evisacam.cm", asOf: 2026-02 }
rules:
  - entry: e-visa
    note: Apply on the official site before you travel.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
