language: korean
english: Only official guides speak English.
weekend: [7]
money:
  cards: No foreign card works.
  cash: Bring small euro, yuan or US dollar notes.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: Drivers and guides expect a tip at the end of the tour.
  hotels: Hotel staff do not expect tips.
emergency: { police: "110", ambulance: "119", fire: "119", note: "Visitors cannot usually call, so tell your guide." }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Malaria occurs in the south.
  care: Care is very poor, and evacuation is slow.
  pharmacies: Medicines are scarce. Bring all the medicine that you will need.
customs:
  greeting: Bow slightly or shake hands.
  dining: Meals are arranged by your guides.
  dress: Smart clothes are required at the leaders' monuments.
  shopHours: You may use only approved shops.
  alcohol: Beer and soju are served in hotels.
  manners:
    - Any disrespect to the leaders or their images is a grave crime.
    - Bring no religious or South Korean material.
safety:
  overview: Visitors have been given years of hard labour for small acts.
  night: You may not leave the hotel without a guide.
  tips:
    - Ask before every photograph.
advisory:
  score: 4
  reason: The main concern is arbitrary arrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/north-korea", asOf: 2026-08 }
transport:
  taxis: Visitors may not take taxis alone.
  driving: Traffic keeps to the right. Visitors may not drive.
