language: russian
english: Little English is spoken. Russian is the everyday language.
weekend: [6, 7]
money:
  cards: Sanctions mean that foreign cards fail at many banks and terminals.
  cash: Bring clean euros or US dollars to change at a bank.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: Round a taxi fare up.
  hotels: A small note is enough for a porter.
emergency: { police: "102", ambulance: "103", fire: "101" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: No vaccinations are required. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: Medical insurance is required for entry, and care is basic outside Minsk.
  pharmacies: A pharmacy is an apteka, and imported brands can be scarce.
  medicines: Declare narcotic and psychiatric medicines, and carry the prescription.
customs:
  greeting: Shake hands, but never across a doorstep.
  dining: Toasts accompany a meal at home, and guests bring a small gift.
  dress: Women cover their hair in Orthodox churches.
  shopHours: Most shops open daily until about 9 pm.
  alcohol: The drinking age is 18. Drinking in the street is illegal.
  manners:
    - Do not discuss politics or show the white-red-white flag.
    - Do not photograph soldiers, police, airports or government buildings.
safety:
  overview: Street crime is low, but foreigners have been jailed on political grounds and consular help is limited.
  night: Minsk is quiet and heavily policed at night.
  tips:
    - Officers may search your phone, and old posts can lead to arrest.
    - Stay away from protests and the Ukrainian border.
    - Border crossings close at short notice.
advisory:
  score: 4
  reason: The main concerns are arbitrary arrest and the war in neighbouring Ukraine.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/belarus", asOf: 2026-08 }
transport:
  taxis: Yandex Go is the usual taxi app.
  driving: Traffic keeps to the right. Foreign cars need a toll device on motorways.
  trains: Trains are cheap and punctual.
