in: AI
source: { name: Government of Anguilla, url: "https://evisa.gov.ai", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Have a return or onward ticket to show.
    passports: eu AU CA CH GB JP KR NO NZ SG US
