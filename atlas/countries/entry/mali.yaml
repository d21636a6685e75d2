in: ML
source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/mali", asOf: 2026-02 }
rules:
  - entry: visa
    note: Apply at an embassy well ahead, with an invitation or a confirmed booking.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG ZA
