language: dutch
english: Many people speak English as well as Dutch and Sranan.
weekend: [6, 7]
money:
  cards: Only larger hotels and shops take cards.
  cash: Bring euros or US dollars to change.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "115", ambulance: "115", fire: "115" }
health:
  isTapWaterSafe: false
  water: Tap water is treated in Paramaribo, but drink bottled elsewhere.
  vaccines: The yellow fever vaccine is advised, and proof may be asked for. Dengue occurs, so use insect repellent by day.
  care: Care is limited outside Paramaribo. Take insurance that covers a medical flight out.
  pharmacies: A pharmacy is an apotheek.
customs:
  greeting: Shake hands.
  dining: Roti is eaten by hand.
  dress: Wear long sleeves in the forest.
  shopHours: Many shops close by mid-afternoon and on Sundays.
  alcohol: Beer comes in litre bottles for sharing.
  manners:
    - Ask before taking photographs in Maroon and Indigenous villages.
safety:
  overview: Theft and robbery occur in Paramaribo.
  night: Avoid the Palm Garden after dark.
  tips:
    - Go inland with an established tour firm.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/suriname", asOf: 2026-08 }
transport:
  taxis: Ring a taxi firm, and agree the fare.
  driving: Traffic keeps to the left. Roads flood in the rains.
