in: LS
source: { name: Government of Lesotho, url: "https://www.gov.ls", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Check how many days your stamp gives you.
    passports: AU BE CA CH DE DK FI FR GB IE IT JP KR NL NO NZ SE SG US ZA
  - entry: visa
    passports: BR CN IN
