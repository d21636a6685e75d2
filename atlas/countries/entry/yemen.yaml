in: YE
source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/yemen", asOf: 2026-02 }
rules:
  - entry: visa
    note: For Socotra, a local tour company arranges the visa.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
