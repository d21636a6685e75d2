in: SA
source: { name: Visit Saudi, url: "https://visa.visitsaudi.com", asOf: 2026-02 }
rules:
  - entry: e-visa
    days: 90
    note: The visa includes health insurance, and does not allow the Hajj.
    passports: eu AU CA CH CN GB JP KR NO NZ SG US ZA
  - entry: visa
    note: You may qualify for an e-visa if you have used a valid US, UK or Schengen visa.
    passports: BR IN MX
