in: CA
source: { name: "Immigration, Refugees and Citizenship Canada", url: "https://www.canada.ca/en/immigration-refugees-citizenship/services/visit-canada.html", asOf: 2026-02 }
rules:
  - entry: eta
    days: 180
    note: You need an eTA to arrive by air, but not by land.
    passports: eu AE AU CH CL GB IL JP KR NO NZ SG
  - entry: visa-free
    days: 180
    passports: US
  - entry: visa
    note: You may qualify for an eTA by air if you hold a US visa or held a Canadian one in the last ten years.
    passports: BR MX
  - entry: visa
    note: Apply online, and allow time to give fingerprints.
    passports: CN IN ZA
