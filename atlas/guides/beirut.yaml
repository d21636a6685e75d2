name: Beirut
aka: [Beyrouth]
depth: short
country: LB
region: middle-east
timeZone: Asia/Beirut
at: [33.8955, 35.5100]
categories: [city]
tagline: Long lunches in a scarred port city
expect: "Ottoman mansions, shell-pocked towers and excellent kitchens share a few kilometres of coast. Many governments advise against travel to Lebanon or parts of Beirut, above all the southern suburbs, because of air strikes and unrest, and insurance may be void. Power cuts are daily, opening hours shift, and most things are paid in US dollar notes."
highlights: [Phoenician tombs in the National Museum, The Corniche at sunset, A table covered in meze]
bestMonths: [4, 5, 6, 10, 11]
nights: [2, 4]
climate:
  highC: [17, 18, 20, 23, 26, 28, 30, 31, 30, 28, 23, 19]
  lowC: [11, 11, 13, 15, 18, 22, 24, 25, 24, 21, 16, 13]
  rainDays: [12, 11, 8, 4, 2, 0, 0, 0, 1, 4, 7, 11]
transport: { mode: taxi, kmh: 17, accessMinutes: 7, advice: "Have your hotel call a known taxi firm and fix the price. Give directions by landmark, and never photograph soldiers or checkpoints." }
areas:
  - { name: Gemmayzeh and Achrafieh, at: [33.8940, 35.5170], stay: true, about: "Old houses and stairways east of the centre." }
  - { name: Downtown, at: [33.8970, 35.5030], about: "The rebuilt, half-empty core." }
  - { name: Hamra, aka: [Ras Beirut], at: [33.8960, 35.4800], stay: true, about: "The university headland." }
  - { name: Mathaf, at: [33.8790, 35.5150], about: "The museum crossing on the old Green Line." }
hubs:
  - { name: Rafic Hariri Airport, is: airport, code: BEY, at: [33.8260, 35.4930], by: taxi, minutes: 25, how: "Arrange a driver ahead, as the road passes the southern suburbs." }
dishes:
  - { name: manoushe, for: snack, diets: [vegetarian, vegan], about: "Morning flatbread spread with thyme, sumac and oil." }
  - { name: kibbeh, for: meal, about: "Lamb pounded with cracked wheat, fried or raw." }
  - { name: fatteh, for: meal, diets: [vegetarian], about: "Chickpeas, toasted bread and yoghurt with browned butter." }
sights:
  - { name: National Museum of Beirut, is: museum, area: Mathaf, at: [33.8784, 35.5150], fame: 5, minutes: 100, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 10:00-14:00",
      why: "A row of marble Phoenician faces", about: "Curators saved the big pieces from the civil war by casing them in concrete." }
  - { name: Pigeon Rocks, aka: [Raouché], is: viewpoint, area: Hamra, at: [33.8900, 35.4715], fame: 5, minutes: 35, tags: [views, nature], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset,
      why: "A sea arch at the city's edge", about: "Two limestone stacks stand just off the clifftop pavement." }
  - { name: The Corniche, aka: [Corniche Beirut], is: quarter, area: Hamra, at: [33.9025, 35.4830], fame: 4, minutes: 60, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Anglers, joggers and bread carts", about: "Every sect and class uses this one seafront walk." }
  - { name: Mohammad Al-Amin Mosque, is: mosque, area: Downtown, at: [33.8951, 35.5060], fame: 4, minutes: 30, tags: [religion, architecture], setting: indoor, price: 0, hours: "09:00-17:00; Fr 14:30-17:00",
      why: "Blue domes next door to a cathedral", about: "Rafic Hariri paid for it and is buried alongside." }
  - { name: Sursock Museum, is: gallery, area: Gemmayzeh and Achrafieh, at: [33.8930, 35.5163], fame: 4, minutes: 70, tags: [art, architecture], setting: indoor, price: 0, hours: "We-Su 10:00-18:00",
      why: "Lebanese modern art in a white villa", about: "Its coloured glass was remade after the port explosion of 2020." }
  - { name: Martyrs' Square, is: square, area: Downtown, at: [33.8962, 35.5072], fame: 3, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "A statue with its bullet holes left in", about: "The front line began here, and so do most protests." }
  - { name: Roman Baths, is: ruins, area: Downtown, at: [33.8965, 35.5023], fame: 2, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "Berytus showing between the banks", about: "Brick heating stacks are seen from steps below the Grand Serail." }
  - { name: MIM Museum, is: museum, area: Mathaf, at: [33.8803, 35.5138], fame: 3, minutes: 70, tags: [science], setting: indoor, price: 1, hours: "Tu-Su 10:00-13:00,14:00-18:00", kids: great,
      why: "Crystals and a Lebanese pterosaur", about: "One collector's minerals glow in a university basement." }
  - { name: AUB Archaeological Museum, is: museum, area: Hamra, at: [33.8997, 35.4830], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 0, hours: "Mo-Fr 10:00-16:00",
      why: "Ancient glass on a garden campus", about: "Show a passport at the main gate on Bliss Street." }
  - { name: Gemmayzeh, aka: [Rue Gouraud], is: quarter, area: Gemmayzeh and Achrafieh, at: [33.8952, 35.5140], fame: 4, minutes: 50, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Triple-arched houses, mended again", about: "The St Nicholas stairs climb from Rue Gouraud to the mansions." }
  - { name: Mar Mikhael, is: nightlife, area: Gemmayzeh and Achrafieh, at: [33.8968, 35.5240], fame: 3, minutes: 90, tags: [nightlife], setting: mixed, price: 0, hours: "18:00-01:00", best: evening, kids: no,
      why: "Small bars in former garages", about: "Drinkers spill across Armenia Street until late." }
  - { name: Zaitunay Bay, is: quarter, area: Downtown, at: [33.9020, 35.4965], fame: 2, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "08:00-23:00",
      why: "Yachts below the gutted Holiday Inn", about: "A teak boardwalk circles the marina." }
eateries:
  - { name: Le Chef, area: Gemmayzeh and Achrafieh, at: [33.8952, 35.5125], cuisine: [lebanese], price: 1, serves: [lunch], diets: [vegetarian], hours: "Mo-Sa 11:00-18:00",
      why: "Daily stews and a shouted welcome" }
  - { name: Barbar, area: Hamra, at: [33.8943, 35.4845], cuisine: [lebanese], price: 1, serves: [lunch, dinner], diets: [halal], hours: "09:00-24:00",
      why: "Shawarma that fed Hamra through the war" }
  - { name: Em Sherif, area: Gemmayzeh and Achrafieh, at: [33.8880, 35.5095], cuisine: [lebanese], price: 4, serves: [lunch, dinner], hours: "13:00-16:30,20:00-23:30", book: required,
      why: "Some thirty dishes, no choosing" }
  - { name: T-Marbouta, area: Hamra, at: [33.8955, 35.4825], cuisine: [lebanese], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "10:00-23:00",
      why: "Meze in a bookish courtyard" }
