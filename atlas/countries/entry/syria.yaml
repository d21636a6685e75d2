in: SY
source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/syria", asOf: 2026-02 }
rules:
  - entry: visa
    note: The rules change often, so ask a Syrian embassy. Evidence of a visit to Israel bars entry.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
