english: English is common in Siem Reap and Phnom Penh.
weekend: [6, 7]
money:
  cards: Cards work in hotels and smarter restaurants.
  cash: US dollars circulate beside riel, but torn or marked notes are refused.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: Round a tuk-tuk fare up, and add a few dollars for a full day.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "117", ambulance: "119", fire: "118" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day. Malaria occurs in remote forests, but not at Angkor or in Phnom Penh.
  care: Serious cases are flown abroad. Take insurance that covers a medical flight out.
  pharmacies: Fake medicines are common, so use a chain such as Ucare.
customs:
  greeting: Press your palms together and bow slightly.
  dining: Dishes are shared and eaten with a spoon and fork.
  dress: Shoulders and knees must be covered at Angkor and the Royal Palace.
  shopHours: Markets open early, and much closes for Khmer New Year in April.
  alcohol: Beer is sold everywhere. Avoid homemade rice wine.
  smoking: Vapes and shisha are banned.
  manners:
    - Women must not touch monks.
    - Do not visit orphanages or buy from children.
safety:
  overview: Bag snatching is common, and the Thai border area has seen fighting.
  night: Take a booked tuk-tuk after dark, with your bag out of reach.
  tips:
    - Keep to paths in the countryside, where landmines remain.
    - Refuse job offers, which can lead to forced work in scam centres.
advisory:
  score: 2
  reason: The main concerns are petty crime and conflict at the Thai border.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/cambodia", asOf: 2026-08 }
transport:
  taxis: Use Grab or PassApp for tuk-tuks and cars.
  driving: Traffic keeps to the right. Hire a driver, and avoid night journeys.
