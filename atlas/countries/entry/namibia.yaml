in: NA
source: { name: Namibian Ministry of Home Affairs, url: "https://eservices.mhaiss.gov.na", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 90
    note: You can also apply online before you travel.
    passports: eu AU CA CH GB JP KR MX NO NZ US
  - entry: visa-free
    days: 90
    passports: BR ZA
  - entry: e-visa
    note: Apply on the official site before you travel.
    passports: CN IN
