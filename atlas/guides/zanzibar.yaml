name: Zanzibar
aka: [Unguja, Stone Town, Zanzibar City, Sansibar]
depth: full
country: TZ
region: africa
timeZone: Africa/Dar_es_Salaam
at: [-6.1625, 39.1885]
categories: [beach]
rhythm: beach
tagline: Dhows, cloves and coral-stone lanes
expect: >-
  Most visitors give two nights to Stone Town, a Swahili port shaped by Oman, India and the slave trade, then move to a beach an hour or so away.
  On the east coast the tide goes out a kilometre, while Nungwi and Kendwa can be swum all day.
  The island is Muslim: cover shoulders and knees in town, and do not eat in the street by day in Ramadan.
  Touts are persistent, April and May are very wet, and visitors must buy the government's own insurance. Ask about malaria before you go.
highlights: [Getting lost among Stone Town's carved doors, Tasting your way round a spice farm, A dhow under sail at dusk, Red colobus monkeys in Jozani Forest]
bestMonths: [1, 2, 6, 7, 8, 9, 10]
nights: [5, 9]
climate:
  highC: [32, 33, 32, 30, 29, 29, 29, 29, 30, 31, 31, 32]
  lowC: [24, 24, 24, 24, 23, 23, 22, 21, 21, 22, 23, 24]
  rainDays: [6, 5, 12, 17, 13, 5, 4, 4, 4, 7, 12, 10]
transport:
  mode: taxi
  kmh: 26
  accessMinutes: 10
  advice: >-
    Stone Town is walked, since cars do not fit its lanes. Elsewhere agree a taxi fare first or keep a driver for the day.
    Dala-dala minibuses are very cheap, slow and crammed. Draw cash in town, as the coast has few machines.
  links: [[Changuu, Stone Town, ferry, 40], [Changuu, Kizimbani, ferry, 80], [Changuu, Nungwi, ferry, 125], [Changuu, Jozani, ferry, 95], [Changuu, Paje, ferry, 115], [Changuu, Michamvi, ferry, 135],
    [Michamvi, Stone Town, taxi, 95], [Michamvi, Kizimbani, taxi, 100], [Michamvi, Jozani, taxi, 45], [Michamvi, Nungwi, taxi, 150], [Paje, Nungwi, taxi, 130]]
areas:
  - { name: Stone Town, aka: [Mji Mkongwe], at: [-6.1622, 39.1905], stay: true, about: "The old city, with hotels in merchants' houses and nowhere good to swim." }
  - { name: Changuu, at: [-6.1195, 39.1660], about: "A coral islet 5 km off the harbour." }
  - { name: Kizimbani, aka: [Mtoni], at: [-6.1000, 39.2500], about: "The sultans' plantation country north-east of town." }
  - { name: Nungwi, aka: [Kendwa], at: [-5.7300, 39.2940], stay: true, about: "The busy northern tip, with deep water and the most bars." }
  - { name: Jozani, at: [-6.2700, 39.4150], about: "Forest and mangrove on the road across the island." }
  - { name: Paje, aka: [Jambiani], at: [-6.2750, 39.5360], stay: true, about: "Breezy south-eastern villages on a wide tidal lagoon." }
  - { name: Michamvi, aka: [Pingwe], at: [-6.1450, 39.5050], about: "A quiet peninsula with a beach on each side." }
hubs:
  - { name: Abeid Amani Karume Airport, aka: [Zanzibar Airport], is: airport, code: ZNZ, at: [-6.2190, 39.2215], by: taxi, minutes: 20, how: "Agree the fare at the rank; Nungwi and Paje are each more than an hour away." }
  - { name: Zanzibar ferry terminal, aka: [Malindi port], is: port, at: [-6.1570, 39.1925], by: walk, minutes: 15, how: "Fast ferries take two hours from Dar es Salaam. Buy only from the company's own office or website." }
dishes:
  - { name: urojo, for: snack, about: "A sour mango and turmeric soup loaded with fritters, potato and egg." }
  - { name: octopus curry, for: meal, about: "Reef octopus simmered in coconut milk, listed as pweza wa nazi." }
  - { name: pilau, for: meal, about: "Rice browned with meat, cumin, cloves and cardamom." }
  - { name: Zanzibar pizza, for: snack, about: "A fried parcel of thin dough holding mince, egg and processed cheese." }
  - { name: mandazi, for: snack, diets: [vegetarian], about: "Barely sweet cardamom doughnuts, eaten with spiced tea." }
  - { name: sugar-cane juice, for: drink, diets: [vegetarian, vegan], about: "Mangled to order with ginger and lime." }
sights:
  - { name: Stone Town lanes, aka: [Stone Town], is: quarter, area: Stone Town, at: [-6.1630, 39.1907], fame: 5, minutes: 120, tags: [history, architecture, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Brass-studded doors down every alley", about: "A maze of coral-rag mansions, mosques and shops, with coffee and dominoes at Jaws Corner.", tip: "Ask before photographing people, and listen for scooters." }
  - { name: Nungwi Beach, is: beach, area: Nungwi, at: [-5.7290, 39.2915], fame: 5, minutes: 180, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "White sand beside the dhow yards", about: "Bars line the swimming stretch, and further north shipwrights still work with hand tools." }
  - { name: Jozani Forest, aka: [Jozani Chwaka Bay National Park], is: nature, area: Jozani, at: [-6.2715, 39.4195], fame: 5, minutes: 110, tags: [animals, nature], setting: outdoor, price: 2, hours: "07:30-17:00", best: morning, kids: great,
      why: "Monkeys found nowhere else", about: "A guide, included in the ticket, leads you to red colobus troops and along a mangrove boardwalk." }
  - { name: Kizimbani spice farms, aka: [Spice tour], is: activity, area: Kizimbani, at: [-6.0870, 39.2650], fame: 4, minutes: 120, tags: [food, nature], setting: outdoor, price: 2, hours: "08:30-16:30", kids: great,
      why: "Guess the spice from its leaf", about: "Guides cut cinnamon bark, open nutmegs and dig turmeric, and finish with a fruit tasting." }
  - { name: Slave Market and Anglican Cathedral, aka: [Christ Church, East African Slave Trade Exhibit], is: museum, area: Stone Town, at: [-6.1629, 39.1926], fame: 4, minutes: 75, tags: [history, religion], setting: indoor, price: 1, hours: "09:00-17:30; Su 12:00-17:30", kids: dull,
      why: "Where people were sold until 1873", about: "A sober exhibition and a sunken memorial beside the church built on the market's site." }
  - { name: Forodhani night market, aka: [Forodhani Gardens], is: market, area: Stone Town, at: [-6.1607, 39.1888], fame: 4, minutes: 60, tags: [food, local-life], setting: outdoor, price: 0, hours: "18:00-23:00", best: evening, kids: great,
      why: "Lamplit grills on the seafront", about: "Half the town comes out for soup, cane juice and a stroll by the sea wall.", tip: "Choose things cooked from raw; the seafood skewers may have waited a long time." }
  - { name: Prison Island, aka: [Changuu], is: zoo, area: Changuu, at: [-6.1198, 39.1665], fame: 4, minutes: 90, tags: [animals, history], setting: outdoor, price: 3, hours: "09:00-16:00", kids: great,
      why: "Giant tortoises over a century old", about: "Descendants of a gift from the Seychelles live beside a gaol that only ever served for quarantine." }
  - { name: Kendwa Beach, is: beach, area: Nungwi, at: [-5.7520, 39.2875], fame: 4, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Swimming at any state of the tide", about: "A very wide west-facing beach with little weed or coral underfoot." }
  - { name: Paje Beach, is: beach, area: Paje, at: [-6.2665, 39.5370], fame: 4, minutes: 150, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7",
      why: "Kites over a milky lagoon", about: "Flat, waist-deep water and steady winds have made it the island's kitesurfing school." }
  - { name: Sunset dhow cruise, is: boat, area: Stone Town, at: [-6.1618, 39.1870], fame: 4, minutes: 110, tags: [views], setting: outdoor, price: 3, hours: "16:30-18:30", best: sunset, book: advised,
      why: "The waterfront from under a lateen sail", about: "Wooden boats push off from the town beach, so expect to wade aboard." }
  - { name: Nakupenda sandbank trip, is: boat, area: Stone Town, at: [-6.1613, 39.1878], fame: 3, minutes: 210, tags: [beach], setting: outdoor, price: 3, hours: "09:00-16:00",
      why: "A beach that exists only at low tide", about: "Boats from beside Forodhani reach the bare strip in 25 minutes and rig awnings for shade.", tip: "The tide sets the hour, so ask the day before." }
  - { name: Old Fort, aka: [Ngome Kongwe, Old Fort of Zanzibar], is: castle, area: Stone Town, at: [-6.1614, 39.1893], fame: 3, minutes: 30, tags: [history], setting: outdoor, price: 0, hours: "09:00-18:00",
      why: "Omani walls from about 1700", about: "The town's oldest building now encloses craft stalls and an open-air theatre." }
  - { name: Darajani Market, is: market, area: Stone Town, at: [-6.1620, 39.1938], fame: 3, minutes: 45, tags: [food, local-life], setting: mixed, price: 0, hours: "07:00-16:00", best: morning,
      why: "Fish auctions and heaps of dates", about: "The main bazaar since 1904, whose meat hall is not for the squeamish." }
  - { name: Freddie Mercury Museum, is: museum, area: Stone Town, at: [-6.1626, 39.1878], fame: 3, minutes: 35, tags: [music, history], setting: indoor, price: 1, hours: "10:00-18:00",
      why: "The Queen singer's island boyhood", about: "A small display of family photographs and lyrics on Kenyatta Road." }
  - { name: Hamamni Persian Baths, is: landmark, area: Stone Town, at: [-6.1622, 39.1912], fame: 2, minutes: 25, tags: [history, architecture], setting: indoor, price: 1, hours: "10:00-16:00",
      why: "Sultan Barghash's public bathhouse", about: "Dry, domed rooms that a caretaker shows you through." }
  - { name: Cultural Arts Centre, is: gallery, area: Stone Town, at: [-6.1621, 39.1914], fame: 1, minutes: 30, tags: [art, shopping], setting: indoor, price: 0, hours: "Mo-Sa 10:00-17:00",
      why: "Painters and soap-makers at work", about: "An artist-run studio and shop across the lane from the old baths." }
  - { name: Dhow Countries Music Academy, aka: [DCMA], is: show, area: Stone Town, at: [-6.1588, 39.1915], fame: 2, minutes: 75, tags: [music], setting: indoor, price: 1, hours: "Mo,Th 20:00-21:30", best: evening, book: advised,
      why: "Taarab on oud, qanun and violin", about: "Teachers and students give small concerts of Swahili coast music.", tip: "Nights and venues change, so confirm both when you arrive." }
  - { name: Mtoni Palace ruins, aka: [Beit el Mtoni], is: ruins, area: Kizimbani, at: [-6.1360, 39.2125], fame: 2, minutes: 40, tags: [history], setting: outdoor, price: 1, hours: "09:00-17:00",
      why: "Birthplace of a runaway princess", about: "Roofless courts and baths of the household that Princess Salme described in her memoirs." }
  - { name: Jambiani Beach, is: beach, area: Paje, at: [-6.3170, 39.5480], fame: 3, minutes: 120, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Seaweed plots and outrigger canoes", about: "A long working village shore where women tend their crop when the sea withdraws." }
  - { name: Kuza Cave, is: nature, area: Paje, at: [-6.3030, 39.5320], fame: 3, minutes: 60, tags: [nature], setting: mixed, price: 2, hours: "08:30-18:00", kids: great,
      why: "A freshwater swim in a sinkhole", about: "Steps descend to a clear blue pool under a limestone overhang." }
  - { name: Zanzibar Butterfly Centre, is: zoo, area: Jozani, at: [-6.2790, 39.4060], fame: 2, minutes: 45, tags: [animals], setting: outdoor, price: 2, hours: "09:00-16:30", kids: great,
      why: "Butterflies reared by villagers", about: "A netted garden at Pete that gives local people a living from the standing forest." }
  - { name: Michamvi Kae Beach, is: beach, area: Michamvi, at: [-6.1380, 39.4915], fame: 2, minutes: 100, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The east coast's only sea sunset", about: "A shallow shore that looks back west across Chwaka Bay." }
  - { name: Mnarani turtle pond, aka: [Mnarani Marine Turtles Conservation Pond], is: aquarium, area: Nungwi, at: [-5.7222, 39.3030], fame: 2, minutes: 40, tags: [animals], setting: outdoor, price: 1, hours: "09:00-18:00", kids: great,
      why: "Green turtles saved from nets", about: "A tidal pool by the lighthouse, run by villagers who release some each February." }
eateries:
  - { name: Lukmaan, area: Stone Town, at: [-6.1638, 39.1920], cuisine: [swahili], price: 1, serves: [breakfast, lunch, dinner], diets: [halal, vegetarian], hours: "07:30-21:00", why: "Point at curries under a baobab" }
  - { name: Emerson on Hurumzi Tea House, area: Stone Town, at: [-6.1608, 39.1915], cuisine: [swahili, persian], price: 3, serves: [lunch, dinner], hours: "12:00-16:00,18:00-22:00", book: required, why: "A rooftop feast on floor cushions" }
  - { name: Emerson Spice Secret Garden, area: Stone Town, at: [-6.1612, 39.1925], cuisine: [swahili, seafood], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:30", why: "Grilled fish in a ruined courtyard" }
  - { name: Zanzibar Coffee House, area: Stone Town, at: [-6.1617, 39.1927], cuisine: [cafe], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "08:00-18:00", why: "Tanzanian beans, roasted in-house" }
  - { name: Passing Show Hotel, area: Stone Town, at: [-6.1580, 39.1945], cuisine: [swahili], price: 1, serves: [lunch], diets: [halal], hours: "08:00-16:00", why: "Biryani with the port workers" }
  - { name: Stone Town Café, area: Stone Town, at: [-6.1638, 39.1880], cuisine: [swahili, cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-21:00", why: "Spiced tea and falafel on Kenyatta Road" }
  - { name: Cape Town Fish Market, area: Stone Town, at: [-6.1600, 39.1890], cuisine: [seafood], price: 3, serves: [lunch, dinner, drinks], hours: "11:00-22:30", kids: great, why: "Platters on a deck over the harbour" }
  - { name: 6 Degrees South, area: Stone Town, at: [-6.1645, 39.1865], cuisine: [grill, international], price: 3, serves: [lunch, dinner, drinks], hours: "11:00-23:00", why: "Grills and sundowners in Shangani" }
  - { name: Beach House, area: Stone Town, at: [-6.1635, 39.1860], cuisine: [international, seafood], price: 3, serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "12:00-23:00", why: "A terrace facing the passing dhows" }
  - { name: The Silk Route, area: Stone Town, at: [-6.1621, 39.1877], cuisine: [indian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:00-15:00,18:00-22:00", why: "Tandoor cooking up steep stairs" }
  - { name: The Rock, area: Michamvi, at: [-6.1520, 39.5195], cuisine: [seafood, italian], price: 4, serves: [lunch, dinner], hours: "12:00-21:30", book: required, why: "Walk out, and come back by boat" }
  - { name: Upendo, area: Michamvi, at: [-6.1525, 39.5185], cuisine: [seafood, international], price: 3, serves: [lunch, dinner], hours: "11:00-21:00", why: "Day beds looking out at The Rock" }
  - { name: Mr Kahawa, area: Paje, at: [-6.2680, 39.5362], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian, vegan], hours: "08:30-17:00", why: "Wraps and espresso by the kite beach" }
  - { name: Paje by Night, area: Paje, at: [-6.2660, 39.5350], cuisine: [italian, swahili], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", why: "Pizza and fish at a veteran lodge" }
  - { name: Langi Langi, area: Nungwi, at: [-5.7300, 39.2918], cuisine: [swahili, seafood], price: 2, serves: [lunch, dinner], hours: "12:00-21:30", why: "Coconut curries right above the tide" }
  - { name: Kendwa Rocks, area: Nungwi, at: [-5.7525, 39.2883], cuisine: [international], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "11:00-22:00", why: "The beach bar that started Kendwa" }
dayTrips:
  - name: Mnemba Atoll
    at: [-5.8400, 39.3700]
    by: taxi
    minutes: 80
    around: ferry
    how: "Drive to Matemwe or Muyuni, where boats leave in the morning for the 20-minute crossing."
    about: "The clearest water in Zanzibar, around a private island on which you may not land."
    sights:
      - { name: Mnemba reef, aka: [Mnemba Island], is: boat, at: [-5.8200, 39.3790], fame: 4, minutes: 180, tags: [animals, adventure], setting: outdoor, price: 3, hours: "08:00-15:00", best: morning, book: advised,
          why: "Snorkelling in clouds of reef fish", about: "Shallow coral gardens where dolphins often pass.", tip: "Pick a skipper who will not chase them." }
      - { name: Matemwe Beach, is: beach, at: [-5.8700, 39.3540], fame: 2, minutes: 100, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7",
          why: "Watch the fishing fleet sail home", about: "Powdery sand along a village of coral houses and coconut palms." }
  - name: Menai Bay
    aka: [Safari Blue]
    at: [-6.3500, 39.2950]
    by: taxi
    minutes: 45
    around: ferry
    how: "All-day dhow trips leave Fumba at about 9:30 and include a seafood lunch."
    about: "A conservation area of sandbanks, mangroves and uninhabited islets."
    sights:
      - { name: Dhow trip from Fumba, is: boat, at: [-6.3180, 39.2850], fame: 4, minutes: 180, tags: [nature, beach], setting: outdoor, price: 4, hours: "Sa-Th 09:00-17:00", book: required, kids: great, best: morning,
          why: "Sail from reef to sandbank", about: "Crews stop for snorkelling and fresh coconuts wherever the tide has left dry land." }
      - { name: Kwale Island, is: nature, at: [-6.3800, 39.2870], fame: 3, minutes: 130, tags: [nature, food], setting: outdoor, price: 0, hours: "Sa-Th 10:00-16:30",
          why: "A green lagoon and a fallen baobab", about: "The boats' lunch stop, with a mangrove inlet to swim in at high water." }
  - name: Chumbe Island
    at: [-6.2780, 39.1775]
    by: ferry
    minutes: 70
    around: ferry
    how: "The reserve's own boat leaves Mbweni at 10 and takes only a few day guests, with lunch provided."
    about: "A privately run coral sanctuary where fishing has been banned since 1994."
    sights:
      - { name: Chumbe reef sanctuary, aka: [Chumbe Island Coral Park], is: nature, at: [-6.2780, 39.1760], fame: 3, minutes: 150, tags: [nature, animals], setting: outdoor, price: 4, hours: "10:30-16:30; Apr-Jun 10 off", book: required,
          why: "Some 200 kinds of untouched coral", about: "Rangers lead a drift over the reef, then a walk in the forest of the coconut crabs." }
      - { name: Chumbe Lighthouse, is: viewpoint, at: [-6.2795, 39.1772], fame: 2, minutes: 30, tags: [views, history], setting: mixed, price: 0, hours: "10:30-16:30; Apr-Jun 10 off", effort: moderate,
          why: "The channel from a tower of 1904", about: "About 130 steps lead up to a view that reaches the mainland on clear days." }
