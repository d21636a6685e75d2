name: Durban
aka: [eThekwini]
depth: short
country: ZA
region: africa
timeZone: Africa/Johannesburg
at: [-29.8450, 31.0350]
categories: [beach, city]
rhythm: beach
tagline: Warm surf and curry in a loaf
expect: "Zulu, Indian and British Durban share a subtropical port where winter is the best season. The promenade is good by day, but the centre is run down and muggings are common, so many stay north in Umhlanga. Sewage spills close beaches after heavy rain; check before you swim."
highlights: [Morning on the Golden Mile, A mutton bunny chow, The pier at Umhlanga]
bestMonths: [4, 5, 6, 7, 8, 9]
nights: [2, 4]
climate:
  highC: [28, 28, 28, 26, 25, 23, 23, 23, 23, 24, 25, 27]
  lowC: [21, 21, 20, 17, 14, 11, 11, 13, 15, 17, 18, 20]
  rainDays: [11, 9, 9, 7, 5, 3, 3, 5, 7, 11, 12, 12]
closingDays: Dec 25 off
transport: { mode: taxi, kmh: 33, accessMinutes: 7, advice: "Use Uber between districts, even for short hops from the beach. Bicycles can be hired on the promenade." }
areas:
  - { name: Beachfront, at: [-29.8500, 31.0380], stay: true, about: "Hotel towers along the sand." }
  - { name: City centre, at: [-29.8580, 31.0190], about: "Markets and colonial offices." }
  - { name: Berea, aka: [Morningside, Glenwood], at: [-29.8420, 31.0050], about: "The leafy ridge inland." }
  - { name: Umhlanga, at: [-29.7260, 31.0870], stay: true, about: "A smart resort suburb up the coast." }
hubs:
  - { name: King Shaka Airport, is: airport, code: DUR, at: [-29.6145, 31.1165], by: taxi, minutes: 35, how: "Umhlanga is halfway into town." }
dishes:
  - { name: bunny chow, for: meal, about: "Curry in a hollowed loaf, eaten by hand." }
  - { name: a roti roll, for: snack, about: "Flatbread wrapped round sugar beans or mutton." }
  - { name: spiced pineapple, for: snack, diets: [vegetarian, vegan], about: "Sold on sticks at the beach, dipped in masala." }
sights:
  - { name: Golden Mile, is: beach, area: Beachfront, at: [-29.8470, 31.0375], fame: 5, minutes: 130, tags: [beach, local-life], setting: outdoor, price: 0, hours: "06:00-18:00", best: morning, kids: great, everyDay: true,
      why: "Surfers, joggers and sea baptisms", about: "Lifeguards flag safe bathing between the piers." }
  - { name: uShaka Marine World, is: aquarium, area: Beachfront, at: [-29.8675, 31.0455], fame: 5, minutes: 180, tags: [animals], setting: mixed, price: 2, hours: "We-Su 09:00-16:30", kids: great,
      why: "Shark tanks inside a mock wreck", about: "The water park next door is ticketed separately." }
  - { name: Durban Botanic Gardens, is: garden, area: Berea, at: [-29.8470, 31.0070], fame: 4, minutes: 80, tags: [nature], setting: outdoor, price: 0, hours: "07:30-17:00",
      why: "A cycad extinct in the wild", about: "Pelicans share the lake in this garden of 1849." }
  - { name: Umhlanga promenade, is: beach, area: Umhlanga, at: [-29.7270, 31.0890], fame: 4, minutes: 110, tags: [beach, views], setting: outdoor, price: 0, hours: "06:00-19:00", everyDay: true,
      why: "A lighthouse and a whalebone pier", about: "Dolphins often pass just behind the waves." }
  - { name: Moses Mabhida Stadium, is: stadium, area: Beachfront, at: [-29.8290, 31.0303], fame: 4, minutes: 35, tags: [architecture, sport], setting: outdoor, price: 0, hours: "09:00-17:00",
      why: "A World Cup arch shaped like the flag", about: "Ask ahead whether rides up the arch are running." }
  - { name: Victoria Street Market, is: market, area: City centre, at: [-29.8567, 31.0153], fame: 4, minutes: 50, tags: [food, shopping], setting: indoor, price: 0, hours: "Mo-Sa 08:30-16:00; Su 09:00-13:00", best: morning,
      why: "Masala named for mothers-in-law", about: "Be dropped at the door, or come with a guide." }
  - { name: KwaMuhle Museum, is: museum, area: City centre, at: [-29.8522, 31.0235], fame: 3, minutes: 50, tags: [history], setting: indoor, price: 0, hours: "Mo-Fr 08:30-16:00", kids: dull,
      why: "The office that issued the passes", about: "It shows how a beer monopoly paid for segregation." }
  - { name: Phansi Museum, is: museum, area: Berea, at: [-29.8670, 30.9930], fame: 3, minutes: 75, tags: [art], setting: indoor, price: 1, hours: "Mo-Fr 09:00-14:00", book: required,
      why: "Zulu beadwork and what it says", about: "Life-size puppets upstairs wear ceremonial dress." }
  - { name: KZNSA Gallery, is: gallery, area: Berea, at: [-29.8610, 30.9955], fame: 2, minutes: 40, tags: [art, shopping], setting: indoor, price: 0, hours: "Tu-Fr 09:00-16:00; Sa 09:00-14:00",
      why: "Local artists and telephone-wire bowls", about: "Its café sits under big trees." }
  - { name: Umgeni River Bird Park, is: zoo, area: Berea, at: [-29.8085, 31.0175], fame: 3, minutes: 95, tags: [animals], setting: outdoor, price: 1, hours: "Tu-Su 09:00-16:00", kids: great,
      why: "Hornbills flying over your head", about: "Aviaries fill a quarry with waterfalls." }
  - { name: Florida Road, is: nightlife, area: Berea, at: [-29.8310, 31.0150], fame: 3, minutes: 70, tags: [nightlife], setting: mixed, price: 0, hours: "17:00-23:00", best: evening, kids: dull,
      why: "Bars on Edwardian verandas", about: "Keep to the lit main street and leave by car." }
eateries:
  - { name: Britannia Hotel, area: Berea, at: [-29.8155, 31.0265], cuisine: [indian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:00",
      why: "Famous bunnies on Umgeni Road" }
  - { name: Ocean Terrace, area: Umhlanga, at: [-29.7278, 31.0872], cuisine: [indian], price: 4, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:00,18:00-22:00", book: required,
      why: "The Oyster Box's curry buffet" }
  - { name: Butcher Boys, area: Berea, at: [-29.8325, 31.0165], cuisine: [steakhouse], price: 3, serves: [lunch, dinner], hours: "12:00-21:30",
      why: "Aged rump on Florida Road" }
