in: MV
source: { name: Maldives Immigration, url: "https://www.immigration.gov.mv", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 30
    note: The visa is free with a hotel booking and a ticket out. Submit the IMUGA declaration in the four days before you land.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US ZA
  - entry: visa-free
    days: 90
    note: Submit the IMUGA declaration in the four days before you land.
    passports: IN
  - entry: visa-free
    days: 30
    note: Submit the IMUGA declaration in the four days before you land.
    passports: CN
