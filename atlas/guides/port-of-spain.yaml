name: Port of Spain
aka: [Port-of-Spain, Trinidad]
depth: short
country: TT
region: latin-america
timeZone: America/Port_of_Spain
at: [10.6640, -61.5170]
categories: [city]
tagline: Steel bands, doubles and scarlet ibis
expect: >-
  Trinidad's capital lives on oil and gas and spends the year preparing for Carnival, with rainforest and mangroves half an hour away.
  Violent crime is high and states of emergency recur, so read the current advice. Governments advise against Laventille, Beetham, Sea Lots, Cocorite and the middle of the Savannah, and against downtown and the beaches at night.
highlights: [Ibis flying in to roost at Caroni, The mountain road to Maracas Bay, Doubles from a morning stall]
bestMonths: [1, 2, 3, 4, 5]
nights: [2, 4]
climate:
  highC: [31, 31, 32, 33, 33, 32, 32, 32, 33, 32, 32, 31]
  lowC: [22, 22, 22, 23, 24, 24, 24, 24, 24, 24, 23, 22]
  rainDays: [10, 8, 6, 6, 11, 19, 20, 19, 15, 15, 17, 14]
closingDays: Jan 1,Dec 25 off
transport:
  mode: taxi
  kmh: 22
  accessMinutes: 10
  advice: "Book cars through your hotel or the TT RideShare app. Legal taxis have plates beginning with H."
  links: [[Maracas, The Savannah, taxi, 45], [Maracas, Woodbrook, taxi, 50], [Maracas, Downtown, taxi, 50], [Maracas, Caroni, taxi, 75], [Maracas, Tunapuna, taxi, 80]]
areas:
  - { name: The Savannah, at: [10.6690, -61.5140], stay: true, about: "The great green and the mansions around it." }
  - { name: Woodbrook, at: [10.6630, -61.5260], stay: true, about: "Fretwork houses, panyards and restaurants." }
  - { name: Downtown, at: [10.6530, -61.5100], about: "Parliament and shops, for daytime only." }
  - { name: Maracas, at: [10.7590, -61.4380], about: "A bay on the far side of the Northern Range." }
  - { name: Caroni, at: [10.6060, -61.4260], about: "Wetland south-east of the city." }
  - { name: Tunapuna, at: [10.6620, -61.3970], about: "Foothill suburbs near the university." }
hubs:
  - { name: Piarco Airport, is: airport, code: POS, at: [10.6020, -61.3390], by: taxi, minutes: 45, how: "Airport taxis have fixed fares that rise after ten at night." }
  - { name: Tobago ferry terminal, is: port, at: [10.6485, -61.5165], by: taxi, minutes: 12, how: "Fast ferries from Scarborough dock on Wrightson Road." }
dishes:
  - { name: doubles, for: snack, diets: [vegetarian, vegan], about: "Curried chickpeas between two soft fried flatbreads." }
  - { name: buss up shut, for: meal, about: "Torn, flaky roti for scooping up curry and pumpkin." }
  - { name: callaloo, for: meal, about: "Taro leaves simmered with okra, coconut and often crab." }
sights:
  - { name: Caroni Swamp boat tour, is: boat, area: Caroni, at: [10.6060, -61.4265], fame: 5, minutes: 150, tags: [animals, nature], setting: outdoor, price: 2, hours: "15:45-18:30", book: advised, kids: great,
      why: "An island turning red with ibis", about: "Flat boats leave at four and pass tree boas asleep in the mangroves." }
  - { name: Maracas Beach, aka: [Maracas Bay], is: beach, area: Maracas, at: [10.7590, -61.4370], fame: 5, minutes: 180, tags: [beach, food], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Rollers below forested headlands", about: "Lifeguards flag the safe stretches of the island's favourite beach." }
  - { name: Queen's Park Savannah, is: park, area: The Savannah, at: [10.6685, -61.5145], fame: 4, minutes: 50, tags: [local-life, sport], setting: outdoor, price: 0, hours: "24/7",
      why: "Cricket games and coconut carts", about: "Carnival's main stage goes up on this former sugar estate.", tip: "Keep to the path round the edge, and go by day." }
  - { name: The Magnificent Seven, is: landmark, area: The Savannah, at: [10.6700, -61.5192], fame: 4, minutes: 35, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Cocoa-boom mansions in a row", about: "Seen from the pavement, they range from a Scottish castle to a Moorish palazzo." }
  - { name: Royal Botanic Gardens, is: garden, area: The Savannah, at: [10.6740, -61.5140], fame: 3, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "06:00-18:00", everyDay: true,
      why: "Huge trees planted from 1818", about: "The lawns adjoin the President's House and a small governors' cemetery." }
  - { name: Emperor Valley Zoo, is: zoo, area: The Savannah, at: [10.6748, -61.5165], fame: 3, minutes: 90, tags: [animals], setting: outdoor, price: 1, hours: "09:00-17:00", kids: great,
      why: "Ocelots and red howler monkeys", about: "It is named after the big blue butterflies of the valley." }
  - { name: Fort George, is: viewpoint, area: Woodbrook, at: [10.6905, -61.5390], fame: 3, minutes: 45, tags: [views, history], setting: outdoor, price: 0, hours: "10:00-17:00",
      why: "Across the gulf to Venezuela", about: "An Ashanti prince designed the wooden signal station.", tip: "Go up by car; walkers have been robbed on the road." }
  - { name: Woodford Square, aka: [Red House], is: square, area: Downtown, at: [10.6532, -61.5105], fame: 3, minutes: 30, tags: [history, architecture], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "Soapbox politics by the Red House", about: "Eric Williams lectured crowds here on the way to independence." }
  - { name: Ariapita Avenue, is: nightlife, area: Woodbrook, at: [10.6612, -61.5245], fame: 4, minutes: 100, tags: [nightlife, music, food], setting: mixed, price: 0, hours: "We-Sa 19:00-01:00", best: evening, kids: no,
      why: "Liming on the pavement to soca", about: "Bars and late food stalls run for a dozen blocks; come and go by taxi." }
  - { name: Mount St Benedict, is: church, area: Tunapuna, at: [10.6630, -61.3965], fame: 2, minutes: 60, tags: [religion, views], setting: mixed, price: 0, hours: "08:00-17:00",
      why: "A hill abbey known for its yoghurt", about: "People of every faith drive up for quiet and a view of the central plain." }
eateries:
  - { name: Richard's Bake and Shark, area: Maracas, at: [10.7580, -61.4360], cuisine: [trinidadian], price: 1, serves: [lunch], hours: "10:00-17:00", why: "Fried bread and a table of sauces", tip: "Ask for kingfish, since sharks are overfished." }
  - { name: Hott Shoppe, area: Woodbrook, at: [10.6660, -61.5200], cuisine: [trinidadian], price: 1, serves: [lunch], diets: [vegetarian], hours: "Mo-Sa 10:30-17:00", why: "Hefty rotis on Maraval Road" }
  - { name: Waterfront Restaurant, area: Downtown, at: [10.6505, -61.5172], cuisine: [caribbean], price: 4, serves: [lunch, dinner], hours: "12:00-14:30,18:30-22:00", why: "Island dishes on the Hyatt's terrace" }
