in: ER
source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/eritrea", asOf: 2026-02 }
rules:
  - entry: visa
    note: Allow several weeks. You also need a permit to leave Asmara.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
