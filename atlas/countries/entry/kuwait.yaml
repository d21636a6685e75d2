in: KW
source: { name: Kuwait Visa, url: "https://kuwaitvisa.moi.gov.kw", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 90
    note: You can also apply online before you travel.
    passports: eu AU CA CH GB JP KR NO NZ SG US
  - entry: visa
    note: Residents of a Gulf state may be able to apply online.
    passports: BR CN IN ZA
