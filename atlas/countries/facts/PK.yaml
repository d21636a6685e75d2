language: urdu
english: English is official and common in cities.
weekend: [6, 7]
money:
  cards: Cards work in better hotels and city shops.
  cash: Carry rupees, since many cash machines refuse foreign cards, above all in the north.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: Round a taxi fare up.
  hotels: Give a porter 100 to 200 rupees.
emergency: { police: "15", ambulance: "1122", fire: "16", note: The Edhi ambulance service is on 115. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Malaria and dengue occur. After a stay of over four weeks you may need proof of polio vaccination to leave.
  care: Private hospitals in the big cities are adequate. Take insurance that covers a medical flight out.
  pharmacies: Fake medicines occur, so use a hospital pharmacy or a large chain.
customs:
  greeting: Say assalam alaikum. Men and women do not usually shake hands.
  dining: Eat and pass food with your right hand. Hosts will insist on paying.
  dress: Cover arms and legs. Women should carry a headscarf.
  shopHours: Shops open late in the morning and pause for Friday prayers.
  alcohol: Alcohol is illegal except for non-Muslims at a few licensed hotels.
  manners:
    - Never comment on Islam, since blasphemy carries the death penalty and provokes mobs.
    - Same-sex relations are illegal, and the penalties are severe.
    - Do not eat, drink or smoke in public by day during Ramadan.
safety:
  overview: Terrorism is a serious risk. Avoid Balochistan, most of Khyber Pakhtunkhwa and the borders.
  night: Use a booked car after dark.
  tips:
    - Stay away from rallies and religious processions.
    - Carry copies of your passport and visa for checkpoints.
advisory:
  score: 2
  reason: The main concerns are terrorism and kidnapping.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/pakistan", asOf: 2026-08 }
transport:
  taxis: Use inDrive or Yango, or a hotel car.
  driving: Traffic keeps to the left. Hire a driver, and expect landslides in the mountains.
