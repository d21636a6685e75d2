name: Sarajevo
depth: short
country: BA
region: europe
timeZone: Europe/Sarajevo
at: [43.8590, 18.4280]
categories: [city, hidden-gems]
tagline: Minarets and memory in a deep valley
expect: >-
  An Ottoman bazaar turns into an Austrian high street in a single step, with mountains close on both sides.
  The siege of 1992 to 1996 still marks walls and hillsides, and its museums are hard but necessary. Carry cash, expect smoke indoors and smog in winter, and keep to made paths in the hills.
highlights: [Bosnian coffee in Baščaršija, The tunnel that kept the city alive, An Olympic bobsleigh run in the forest]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [4, 7, 11, 16, 21, 25, 28, 28, 22, 17, 11, 4]
  lowC: [-3, -3, 1, 5, 9, 13, 14, 14, 10, 6, 2, -2]
  rainDays: [9, 9, 9, 10, 11, 10, 8, 7, 8, 8, 9, 10]
closingDays: Jan 1 off
transport: { mode: tram, kmh: 15, accessMinutes: 10, advice: "Trams run the length of the valley and loop round the old town. Metered taxis are cheap for the steep side streets and the tunnel.", links: [[Old Town, Trebević, cable-car, 35], [Marijin Dvor, Trebević, cable-car, 50], [Old Town, Butmir, taxi, 30], [Marijin Dvor, Butmir, taxi, 25], [Trebević, Butmir, taxi, 35]] }
areas:
  - { name: Old Town, aka: [Stari Grad], at: [43.8592, 18.4300], stay: true, about: "The bazaar and the Habsburg streets next to it." }
  - { name: Marijin Dvor, at: [43.8555, 18.4050], about: "Parliament and museums on the wartime Sniper Alley." }
  - { name: Trebević, at: [43.8400, 18.4470], about: "The forested mountain directly south of town." }
  - { name: Butmir, at: [43.8198, 18.3373], about: "A village on the far side of the airport runway." }
hubs:
  - { name: Sarajevo Airport, is: airport, code: SJJ, at: [43.8258, 18.3365], by: taxi, minutes: 25, how: "Ask for the meter, or wait for the infrequent bus to Baščaršija." }
  - { name: Sarajevo station, is: station, at: [43.8603, 18.3990], by: tram, minutes: 20, how: "The coach station is next door, and trams run east to the old town." }
dishes:
  - { name: ćevapi, for: meal, diets: [halal], about: "Small grilled beef fingers in soft somun bread with raw onion." }
  - { name: burek, for: meal, diets: [halal], about: "Coiled meat pastry baked under embers; sirnica is the cheese one." }
  - { name: Bosnian coffee, for: drink, about: "Served in a copper pot with a sugar lump to bite." }
sights:
  - { name: Baščaršija, aka: [Sebilj], is: quarter, area: Old Town, at: [43.8597, 18.4313], fame: 5, minutes: 90, tags: [history, shopping, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Coppersmiths and a pigeon fountain", about: "Low wooden shops in a 15th-century bazaar, each lane named for a trade." }
  - { name: Tunnel of Hope, aka: [Sarajevo Tunnel, Tunel spasa], is: museum, area: Butmir, at: [43.8198, 18.3373], fame: 5, minutes: 70, tags: [history], setting: mixed, price: 2, hours: "09:00-16:00",
      why: "The besieged city's only way out", about: "A short stretch of the passage dug under the runway survives beneath a family house." }
  - { name: Gazi Husrev-beg Mosque, is: mosque, area: Old Town, at: [43.8592, 18.4291], fame: 4, minutes: 30, tags: [religion, architecture], setting: mixed, price: 1, hours: "Sa-Th 09:00-11:00; May-Sep Sa-Th 09:00-12:00,14:30-16:00",
      why: "Bosnia's chief mosque since 1531", about: "The clock tower beside its courtyard counts the hours from sunset." }
  - { name: Latin Bridge, is: landmark, area: Old Town, at: [43.8577, 18.4289], fame: 4, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "The corner where 1914 went wrong", about: "Gavrilo Princip shot Archduke Franz Ferdinand at its northern end." }
  - { name: City Hall, aka: [Vijećnica], is: landmark, area: Old Town, at: [43.8591, 18.4334], fame: 4, minutes: 45, tags: [architecture, history], setting: indoor, price: 1, hours: "09:00-17:00",
      why: "Moorish stripes restored after fire", about: "It was the national library when shells burnt it and its books in 1992." }
  - { name: Olympic bobsleigh track, is: hike, area: Trebević, at: [43.8400, 18.4450], fame: 4, minutes: 90, tags: [nature, views, sport], setting: outdoor, price: 2, hours: "10:00-17:00", kids: great, effort: moderate,
      why: "A cable car to a graffiti-covered chute", about: "You can walk down the concrete run of the 1984 Games.", tip: "The cable car stops for servicing in spring and autumn; taxis also go up." }
  - { name: Gallery 11/07/95, is: gallery, area: Old Town, at: [43.8594, 18.4258], fame: 4, minutes: 80, tags: [history, art], setting: indoor, price: 1, hours: "10:00-18:00", kids: no,
      why: "Srebrenica in photographs and voices", about: "Tarik Samarah's pictures record the genocide and the search for its dead." }
  - { name: Yellow Fortress, aka: [Žuta tabija], is: viewpoint, area: Old Town, at: [43.8615, 18.4377], fame: 4, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "The call to prayer across the valley", about: "A bastion above the white gravestones of Kovači." }
  - { name: War Childhood Museum, is: museum, area: Old Town, at: [43.8622, 18.4280], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "11:00-19:00",
      why: "Toys and diaries from the siege", about: "Some fifty objects, each with a memory from the child who kept it." }
  - { name: National Museum of Bosnia and Herzegovina, is: museum, area: Marijin Dvor, at: [43.8548, 18.4025], fame: 3, minutes: 90, tags: [history, nature], setting: indoor, price: 2, hours: "Tu-Fr 10:00-18:00; Sa,Su 10:00-14:00",
      why: "Medieval tombstones in a garden", about: "It also guards the Sarajevo Haggadah, shown only at set times." }
  - { name: Old Synagogue, aka: [Jewish Museum], is: synagogue, area: Old Town, at: [43.8597, 18.4277], fame: 2, minutes: 35, tags: [history, religion], setting: indoor, price: 1, hours: "Mo-Fr 10:00-16:00; Su 10:00-13:00",
      why: "Where Spain's exiled Jews prayed", about: "Stone galleries of the 1580s tell the community's story." }
  - { name: Markale Market, is: market, area: Old Town, at: [43.8594, 18.4237], fame: 2, minutes: 25, tags: [food, history], setting: mixed, price: 0, hours: "Mo-Sa 07:00-16:00", best: morning,
      why: "Plums and peppers beside a memorial", about: "A red wall lists those killed by a shell here in 1994." }
eateries:
  - { name: Ćevabdžinica Željo, area: Old Town, at: [43.8589, 18.4300], cuisine: [bosnian], price: 1, serves: [lunch, dinner], diets: [halal], hours: "09:00-22:00", why: "Five ćevapi or ten, and little else" }
  - { name: Buregdžinica Sač, area: Old Town, at: [43.8587, 18.4315], cuisine: [bosnian], price: 1, serves: [breakfast, lunch], diets: [vegetarian, halal], hours: "Mo-Sa 08:00-20:00", why: "Pies baked under an iron lid" }
  - { name: Inat Kuća, area: Old Town, at: [43.8587, 18.4343], cuisine: [bosnian], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", why: "Stews in a house moved out of spite" }
  - { name: Dveri, area: Old Town, at: [43.8597, 18.4303], cuisine: [bosnian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "10:00-22:00", book: advised, why: "Goulash and hot rolls down an alley" }
