language: cantonese
english: English is official and on all signs, though many taxi drivers speak little.
weekend: [6, 7]
money:
  cards: Cards work widely, and an Octopus card pays for transport and small shops.
  cash: Keep cash for market stalls, old cafés and some taxis.
  taxes: There is no sales tax.
tipping:
  restaurants: Most restaurants add 10%, and nothing more is needed.
  taxis: Round a taxi fare up.
  hotels: Give a porter HK$10 to HK$20 a bag.
emergency: { police: "999", ambulance: "999", fire: "999" }
health:
  isTapWaterSafe: true
  water: Tap water is treated to a safe standard, though locals boil it because of old pipes.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: Hospitals are excellent, and visitors pay the full cost.
  pharmacies: Watsons and Mannings are everywhere.
  medicines: CBD is banned as a dangerous drug, and sleeping pills need a prescription.
customs:
  greeting: A light handshake is usual. Give and take cards with both hands.
  dining: Expect to share a table, and pour tea for others first.
  dress: Dress is casual. Carry a layer for the air conditioning.
  shopHours: Shops open daily from about 11 am to 9 pm.
  alcohol: The drinking age is 18.
  smoking: Bringing in vapes or heated tobacco is illegal.
  manners:
    - Eating and drinking are banned on the MTR.
    - Protest slogans and critical posts can be prosecuted under the security laws.
safety:
  overview: Street crime is very low.
  night: The city is safe to walk late.
  tips:
    - Transport stops at typhoon signal 8, most likely from May to October.
    - Carry plenty of water on summer hikes.
advisory:
  score: 2
  reason: The main concern is the arbitrary enforcement of local laws.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/hong-kong", asOf: 2026-08 }
transport:
  taxis: Taxis are metered. Show your destination in Chinese.
  driving: Traffic keeps to the left. You will not need a car.
  trains: The MTR is fast, and most gates take contactless cards.
