name: Adelaide
aka: [Tarntanya]
depth: short
country: AU
region: oceania
timeZone: Australia/Adelaide
at: [-34.9250, 138.6010]
categories: [city]
tagline: A market town ringed by parks and vines
expect: >-
  Adelaide is a tidy square mile inside a belt of parkland, with free museums in one row and a tram to the beach.
  Food and wine are taken seriously, and vineyards begin half an hour away. It is quiet except during the festivals of February and March, and summer heatwaves pass 40 degrees.
highlights: [Grazing through the Central Market, Kangaroos in the hills, Sunset from Glenelg jetty]
bestMonths: [3, 4, 10, 11]
nights: [2, 4]
climate:
  highC: [30, 30, 27, 23, 19, 16, 15, 17, 19, 22, 25, 27]
  lowC: [17, 18, 15, 13, 10, 8, 8, 8, 10, 12, 14, 16]
  rainDays: [3, 2, 3, 5, 9, 11, 12, 12, 9, 6, 5, 4]
closingDays: Dec 25 off
transport: { mode: tram, kmh: 19, accessMinutes: 10, advice: "Trams are free in the centre; beyond it, tap a bank card. Buses to the hills are infrequent, so take a taxi or hire a car.", links: [[City, Adelaide Hills, taxi, 30], [Glenelg, Adelaide Hills, taxi, 40]] }
areas:
  - { name: City, at: [-34.9230, 138.6020], stay: true, about: "Colonel Light's grid and the river beside it." }
  - { name: Glenelg, at: [-34.9800, 138.5130], stay: true, about: "The seaside end of the tram." }
  - { name: Adelaide Hills, at: [-34.9700, 138.7020], about: "Stringybark forest above the plain." }
hubs:
  - { name: Adelaide Airport, is: airport, code: ADL, at: [-34.9385, 138.5370], by: bus, minutes: 30, how: "Buses J1 and J2 run to the centre." }
dishes:
  - { name: King George whiting, for: meal, about: "A delicate gulf fish, lightly crumbed." }
  - { name: a pie floater, for: meal, about: "A meat pie upside down in pea soup." }
  - { name: Barossa shiraz, for: drink, about: "A big red from some of the world's oldest vines." }
sights:
  - { name: Adelaide Central Market, is: market, area: City, at: [-34.9295, 138.5975], fame: 5, minutes: 75, tags: [food, local-life], setting: indoor, price: 0, hours: "Tu-Fr 09:00-17:30; Sa 07:00-15:00", best: morning,
      why: "The state's larder since 1869", about: "Some seventy traders sell cheese, smallgoods and native spices." }
  - { name: Art Gallery of South Australia, is: gallery, area: City, at: [-34.9206, 138.6040], fame: 5, minutes: 100, tags: [art], setting: indoor, price: 0, hours: "10:00-17:00",
      why: "Old and new hung provocatively together", about: "It is strong in Aboriginal painting and Morris & Co." }
  - { name: Adelaide Botanic Garden, is: garden, area: City, at: [-34.9195, 138.6108], fame: 4, minutes: 80, tags: [nature], setting: outdoor, price: 0, hours: "09:00-17:30", everyDay: true,
      why: "Giant water lilies and a German palm house", about: "A Victorian museum inside displays papier-mâché apples." }
  - { name: Glenelg Beach, is: beach, area: Glenelg, at: [-34.9803, 138.5105], fame: 4, minutes: 120, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "A calm gulf beach with a long jetty", about: "Check notices before swimming, as algal blooms have affected this coast." }
  - { name: Adelaide Oval, is: stadium, area: City, at: [-34.9156, 138.5961], fame: 4, minutes: 95, tags: [sport, history], setting: mixed, price: 2, hours: "10:00-11:35,14:00-15:35", book: advised,
      why: "Go inside the 1911 scoreboard", about: "Volunteers lead tours except on match days." }
  - { name: South Australian Museum, is: museum, area: City, at: [-34.9208, 138.6030], fame: 4, minutes: 90, tags: [history, science], setting: indoor, price: 0, hours: "10:00-17:00", kids: great,
      why: "Opal fossils and Aboriginal cultures", about: "A model giant squid fills an old lift shaft." }
  - { name: Cleland Wildlife Park, is: zoo, area: Adelaide Hills, at: [-34.9670, 138.6965], fame: 4, minutes: 150, tags: [animals, nature], setting: outdoor, price: 2, hours: "09:30-17:00", kids: great,
      why: "Walk among kangaroos and potoroos", about: "It closes on days of extreme fire danger." }
  - { name: Mount Lofty Summit, is: viewpoint, area: Adelaide Hills, at: [-34.9745, 138.7090], fame: 3, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "08:00-19:00", daylight: true,
      why: "The city and gulf from 710 metres", about: "Walkers arrive panting from Waterfall Gully." }
  - { name: Mortlock Wing, aka: [State Library of South Australia], is: landmark, area: City, at: [-34.9208, 138.6022], fame: 3, minutes: 25, tags: [architecture], setting: indoor, price: 0, hours: "Mo-Fr 10:00-17:00; Sa,Su 12:00-17:00",
      why: "Iron galleries of leather-bound books", about: "The State Library's reading room of 1884." }
  - { name: Adelaide Zoo, is: zoo, area: City, at: [-34.9140, 138.6060], fame: 3, minutes: 150, tags: [animals], setting: outdoor, price: 3, hours: "09:30-17:00", kids: great, everyDay: true,
      why: "Australia's only giant pandas", about: "A compact, shady zoo by the Torrens." }
  - { name: National Wine Centre, is: activity, area: City, at: [-34.9192, 138.6140], fame: 2, minutes: 60, tags: [food], setting: indoor, price: 2, hours: "10:00-17:00", kids: dull,
      why: "Over a hundred wines by the sip", about: "Card-operated dispensers stand in a building shaped like a barrel." }
  - { name: Peel Street, is: nightlife, area: City, at: [-34.9237, 138.5980], fame: 3, minutes: 75, tags: [nightlife], setting: mixed, price: 0, hours: "16:00-24:00", best: evening, kids: no,
      why: "A service lane turned into small bars", about: "Leigh Street, one block over, has more." }
eateries:
  - { name: Lucia's, area: City, at: [-34.9293, 138.5970], cuisine: [italian], price: 1, serves: [breakfast, lunch], diets: [vegetarian], hours: "Tu-Sa 07:30-15:00", why: "Market spaghetti since 1957" }
  - { name: Ying Chow, area: City, at: [-34.9303, 138.5945], cuisine: [chinese], price: 2, serves: [dinner], diets: [vegetarian], hours: "17:00-22:30", why: "Red vinegar ribs on Gouger Street" }
  - { name: Africola, area: City, at: [-34.9213, 138.6110], cuisine: [african], price: 3, serves: [dinner], diets: [vegetarian], hours: "Tu-Sa 18:00-22:00", book: advised, why: "Peri-peri and charred vegetables" }
  - { name: Bakery on O'Connell, area: City, at: [-34.9035, 138.5945], cuisine: [bakery], price: 1, serves: [breakfast, lunch, snack], hours: "24/7", why: "A pie floater at any hour" }
