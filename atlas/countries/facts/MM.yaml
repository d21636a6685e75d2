english: Some English is spoken in Yangon and in hotels.
weekend: [6, 7]
money:
  cards: Foreign cards seldom work, and cash machines are unreliable.
  cash: Bring perfect, unfolded US dollar notes.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "199", ambulance: "192", fire: "191" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Malaria occurs in rural areas, and dengue everywhere.
  care: Hospitals lack staff and supplies, and most insurance is void.
  pharmacies: Fake medicines are common. Bring all the medicine that you will need.
customs:
  greeting: Say mingalaba, and pass things with both hands.
  dining: Curries come with many side dishes, and elders are served first.
  dress: Remove shoes and socks at pagodas, and cover shoulders and knees.
  shopHours: Shops close early, and power cuts are daily.
  alcohol: Beer is widely sold. Avoid unlabelled spirits.
  manners:
    - Buddha tattoos and disrespectful images can lead to prison.
    - Political talk endangers the people you speak to.
safety:
  overview: Myanmar is in a civil war, with air strikes, bombings and arbitrary arrests.
  night: Curfews change at short notice, so stay in after dark.
  tips:
    - Many regions are closed to foreigners or mined.
    - Do not photograph soldiers, police, airports or government buildings.
advisory:
  score: 4
  reason: The main concerns are civil war and arbitrary arrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/myanmar", asOf: 2026-08 }
transport:
  taxis: Grab works in Yangon. Elsewhere, agree the fare.
  driving: Traffic keeps to the right. Roads between cities have armed checkpoints.
