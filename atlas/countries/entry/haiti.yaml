in: HT
source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/haiti", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: A tourist fee is charged on arrival.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
