name: São Paulo
aka: [Sao Paulo, Sampa]
depth: short
country: BR
region: latin-america
timeZone: America/Sao_Paulo
at: [-23.5620, -46.6570]
categories: [city]
tagline: Concrete, galleries and late dinners
expect: >-
  Towers run to the horizon in a city built by Italian, Japanese, Lebanese and north-eastern migrants, with Brazil's best museums and kitchens.
  Distances are large and summer storms flood the roads. Keep your phone out of sight in the street and in cars, and see the old centre by day.
highlights: [Paintings on glass easels at MASP, A Sunday on car-free Paulista, Niemeyer's pavilions in Ibirapuera]
bestMonths: [4, 5, 6, 8, 9, 10]
nights: [2, 4]
climate:
  highC: [29, 29, 28, 27, 24, 23, 23, 25, 25, 27, 27, 28]
  lowC: [19, 20, 19, 18, 15, 14, 13, 13, 15, 17, 17, 19]
  rainDays: [16, 14, 13, 7, 7, 5, 4, 4, 7, 10, 11, 13]
closingDays: Jan 1,Dec 25 off
transport: { mode: metro, kmh: 26, accessMinutes: 15, advice: "The metro is clean and quick, with QR tickets from machines. Use Uber or 99 for Ibirapuera and after dark." }
areas:
  - { name: Paulista, aka: [Jardins], at: [-23.5620, -46.6570], stay: true, about: "The ridge-top avenue and the smart streets below it." }
  - { name: Centro, at: [-23.5450, -46.6360], about: "Grand, frayed and crowded in office hours." }
  - { name: Ibirapuera, at: [-23.5870, -46.6570], about: "The main park and its museums." }
  - { name: Vila Madalena, at: [-23.5560, -46.6890], stay: true, about: "Hilly, low-rise streets of studios and bars." }
hubs:
  - { name: Guarulhos Airport, is: airport, code: GRU, at: [-23.4260, -46.4810], by: taxi, minutes: 70, how: "Allow two hours at peak times, or take the express train to Luz." }
  - { name: Congonhas Airport, is: airport, code: CGH, at: [-23.6265, -46.6595], by: taxi, minutes: 30, how: "The domestic airport lies eight kilometres south of Paulista." }
  - { name: Tietê bus terminal, is: coach, at: [-23.5163, -46.6245], by: metro, minutes: 35, how: "Take line 1 south and change at Paraíso." }
dishes:
  - { name: virado à paulista, for: meal, about: "Monday's plate of pork chop, beans, kale, egg and fried banana." }
  - { name: a pastel, for: snack, about: "A blistered fried envelope, with sugar-cane juice alongside." }
  - { name: a coxinha, for: snack, about: "Shredded chicken in a teardrop of crumbed dough." }
sights:
  - { name: MASP, aka: [São Paulo Museum of Art], is: gallery, area: Paulista, at: [-23.5614, -46.6559], fame: 5, minutes: 120, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", book: advised,
      why: "Old masters floating on glass", about: "Lina Bo Bardi hung the gallery from two red beams and put the labels on the backs of the pictures." }
  - { name: Ibirapuera Park, is: park, area: Ibirapuera, at: [-23.5850, -46.6580], fame: 5, minutes: 110, tags: [nature, architecture], setting: outdoor, price: 0, hours: "06:00-22:00", kids: great, everyDay: true,
      why: "The lawn of twelve million people", about: "Hire a bicycle to loop the lakes and the auditorium with its red tongue." }
  - { name: Avenida Paulista, aka: [Paulista Avenue], is: quarter, area: Paulista, at: [-23.5635, -46.6535], fame: 5, minutes: 70, tags: [local-life, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Three kilometres of banks and buskers", about: "Several towers hold free cultural centres, and traffic is banned on Sundays." }
  - { name: Pinacoteca, aka: [Pinacoteca do Estado de São Paulo], is: gallery, area: Centro, at: [-23.5343, -46.6339], fame: 4, minutes: 100, tags: [art], setting: indoor, price: 1, hours: "We-Mo 10:00-18:00",
      why: "Brazilian art in bare brick courts", about: "Steel bridges cross a skylit former trade school.", tip: "Come straight from Luz station and do not wander west of it." }
  - { name: Municipal Market, aka: [Mercadão], is: market, area: Centro, at: [-23.5417, -46.6295], fame: 4, minutes: 60, tags: [food], setting: indoor, price: 0, hours: "Mo-Sa 07:00-18:00; Su 07:00-16:00", best: morning,
      why: "Mortadella under stained glass", about: "The hall of 1933 is known for overstuffed sandwiches.", tip: "Free fruit samples end in absurd bills, so ask the price first." }
  - { name: Beco do Batman, is: quarter, area: Vila Madalena, at: [-23.5565, -46.6866], fame: 4, minutes: 45, tags: [art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Graffiti that changes every month", about: "Artists have been repainting these back lanes since the 1980s." }
  - { name: Farol Santander, aka: [Altino Arantes Building], is: viewpoint, area: Centro, at: [-23.5458, -46.6340], fame: 3, minutes: 70, tags: [views, art], setting: indoor, price: 1, hours: "Tu-Su 09:00-20:00",
      why: "Skyscrapers as far as you can see", about: "A 1947 bank tower has exhibitions on the way up to the 26th floor." }
  - { name: Liberdade, is: quarter, area: Centro, at: [-23.5553, -46.6355], fame: 4, minutes: 70, tags: [food, shopping], setting: outdoor, price: 0, hours: "09:00-18:00",
      why: "Red lanterns of Japanese Brazil", about: "Grocers line Rua Galvão Bueno, and gyoza stalls pack the square at weekends." }
  - { name: Football Museum, aka: [Museu do Futebol], is: museum, area: Paulista, at: [-23.5476, -46.6650], fame: 4, minutes: 90, tags: [sport, history], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:30", kids: great,
      why: "Crowd roar beneath the Pacaembu stand", about: "You can replay famous goals and have your own penalty timed." }
  - { name: Museu Afro Brasil, is: museum, area: Ibirapuera, at: [-23.5840, -46.6592], fame: 3, minutes: 90, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "The country as Africans shaped it", about: "The sculptor Emanoel Araújo packed a pavilion with thousands of works and relics." }
  - { name: São Bento Monastery, is: church, area: Centro, at: [-23.5438, -46.6340], fame: 3, minutes: 30, tags: [religion, music], setting: indoor, price: 0, hours: "Mo-Fr 08:00-17:00; Th 14:00-17:00; Sa-Su 08:00-12:00",
      why: "Plainchant and monks' honey cake", about: "The richly painted basilica is fullest for Sunday Mass at ten." }
  - { name: Rua Aspicuelta bars, is: nightlife, area: Vila Madalena, at: [-23.5570, -46.6900], fame: 3, minutes: 110, tags: [nightlife, music], setting: mixed, price: 0, hours: "Tu-Su 18:00-01:00", best: evening, kids: no,
      why: "Draught beer and pavement samba", about: "Waiters keep replacing your glass until you tell them to stop." }
eateries:
  - { name: A Casa do Porco, area: Centro, at: [-23.5448, -46.6447], cuisine: [brazilian], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-23:00; Su 12:00-17:00", book: advised, why: "Every part of a slow-roasted pig" }
  - { name: Estadão, area: Centro, at: [-23.5487, -46.6425], cuisine: [sandwiches], price: 1, serves: [lunch, dinner, snack], hours: "24/7", why: "Roast pork rolls around the clock" }
  - { name: Figueira Rubaiyat, area: Paulista, at: [-23.5655, -46.6697], cuisine: [steak], price: 4, serves: [lunch, dinner], hours: "12:00-22:30", book: advised, why: "Beef beneath a colossal fig tree" }
  - { name: Speranza, area: Paulista, at: [-23.5625, -46.6455], cuisine: [pizza], price: 2, serves: [dinner], diets: [vegetarian], hours: "18:30-23:00", kids: great, why: "Margherita in Bixiga since the 1950s" }
  - { name: Ponto Chic, area: Centro, at: [-23.5428, -46.6382], cuisine: [sandwiches], price: 1, serves: [lunch, snack], hours: "Mo-Sa 11:00-19:00", why: "Birthplace of the bauru sandwich" }
