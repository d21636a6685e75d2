in: BM
source: { name: Government of Bermuda, url: "https://www.gov.bm", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 180
    note: Have a return or onward ticket to show.
    passports: eu AU CA CH GB JP KR NO NZ SG US
