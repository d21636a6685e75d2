in: IQ
source: { name: Iraq e-Visa portal, url: "https://evisa.iq", asOf: 2026-02 }
rules:
  - entry: e-visa
    note: A visa issued by the Kurdistan Region is not valid in the rest of Iraq.
    passports: eu AU CA CH CN GB JP KR NO NZ SG US
  - entry: visa
    passports: BR IN
