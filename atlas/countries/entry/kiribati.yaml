in: KI
source: { name: Tourism Authority of Kiribati, url: "https://www.kiribatitourism.gov.ki", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Have a return or onward ticket to show.
    passports: eu AU CA CH GB JP KR NO NZ SG US
